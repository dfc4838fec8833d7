export { QrCamera as QrScanner } from './QrCamera';
