/** An expected failure, with a message written for the user. */
export class UpdateFault extends Error {
  constructor(
    readonly kind: 'offline' | 'insecure' | 'server' | 'garbled' | 'stalled' | 'damaged' | 'space',
    message: string,
  ) {
    super(message);
    this.name = 'UpdateFault';
  }
}
