import { parseNumbers } from './attributes';

/** Unlike in SVG, B is the cubic curve and C closes the path. */
const OPERATORS: Record<string, { svgCommand: string; operandCount: number }> = {
  S: { svgCommand: 'M', operandCount: 2 },
  M: { svgCommand: 'M', operandCount: 2 },
  L: { svgCommand: 'L', operandCount: 2 },
  Q: { svgCommand: 'Q', operandCount: 4 },
  B: { svgCommand: 'C', operandCount: 6 },
  A: { svgCommand: 'A', operandCount: 7 },
  C: { svgCommand: 'Z', operandCount: 0 },
};

const DECIMAL_PLACES = 4;

/** Converts AbbreviatedData to an SVG path, dropping commands that lack operands. */
export function convertToSvgPath(abbreviatedData: string): string {
  const commands = abbreviatedData.match(/[SMLQBAC][^SMLQBAC]*/g) ?? [];
  return commands
    .flatMap((command) => {
      const operator = OPERATORS[command.charAt(0)];
      const operands = parseNumbers(command.slice(1));
      if (operands.length !== operator?.operandCount) return [];
      return [operator.svgCommand, ...operands.map((value) => +value.toFixed(DECIMAL_PLACES))];
    })
    .join(' ');
}
