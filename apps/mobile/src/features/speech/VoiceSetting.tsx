export function VoiceSetting() {
  return null;
}
