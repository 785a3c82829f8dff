/** The sentences that the server writes for users. */
export interface ServerText {
  notFoundAnswer: string
  reminderPushBody: string
  signInMail: {
    subject: string
    codeInstruction: string
    linkInstruction: string
    linkLabel: string
    formatExpiryNotice(minuteCount: number): string
    securityNotice: string
  }
}
