export const DISCLAIMER =
  'This is an unofficial reference. It is not affiliated with or endorsed by the Federal Aviation ' +
  'Administration. Verify against the official texts before flight.';
