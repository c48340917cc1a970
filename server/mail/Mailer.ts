export interface MailMessage {
  readonly to: string;
  readonly replyTo?: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message; otherwise rejects with the code `mailFailed`. */
  sendMail(message: MailMessage): Promise<void>;
}
