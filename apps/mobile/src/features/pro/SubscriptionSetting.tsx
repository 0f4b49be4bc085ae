export function SubscriptionSetting() {
  return null;
}
