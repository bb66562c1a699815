export { renderCertificate } from './certificate';
