/** Item names start with their tax category between asterisks, as in "*运输服务*客运服务费". */
export const ITEM_FLAG_PATTERNS = {
  isPassengerTransport:
    /旅客运输服务(?!有限)|客运服务费|运输服务\*?\p{Script=Han}{0,8}(?:客运|旅客|[机车船客]票|乘车|出租|网约车|地铁|公交|退票)/u,
  isInternational: /(?:国际|港澳台)(?:航空|铁路|道路|水路)?(?:旅客运输|[机客]票|客运服务)/,
  isRefundFee: /退票(?:手续|服务)?费/,
};
