export interface Telephony {
  /**
   * Opens the SMS composer, and resolves only when the user leaves it, sent or not. On Android
   * it sends this app to the background. Rejects if the phone cannot send SMS.
   */
  composeSms(phoneNumber: string, body: string): Promise<void>;
  /** Opens a tel: link. Rejects if the phone cannot make calls. */
  openDialer(phoneNumber: string): Promise<void>;
}
