import nodemailer, { type SendMailOptions } from 'nodemailer';

/** Delivers a message to the mailbox on loopback. Rejects with the SMTP `responseCode`. */
export async function sendMail(inboxPort: number, message: SendMailOptions): Promise<void> {
  const transport = nodemailer.createTransport({ host: '127.0.0.1', port: inboxPort });
  await transport.sendMail({ from: 'billing@seller.example', subject: '电子发票', ...message });
}
