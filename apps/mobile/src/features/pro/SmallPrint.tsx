import build from '@bundled/build.json';
import { Linking, Pressable, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { showToast } from '../../ui/toast';

function PolicyLink({ label, url }: { label: string; url?: string }) {
  if (!url) return null;
  const open = () =>
    Linking.openURL(url).catch(() => showToast({ text: `No browser could open ${url}` }));
  return (
    <Pressable
      role="link"
      onPress={open}
      className="min-h-11 justify-center px-3 active:opacity-70"
    >
      <AppText kind="small" tone="accent" className="underline">
        {label}
      </AppText>
    </Pressable>
  );
}

export function SmallPrint() {
  return (
    <View>
      <AppText kind="small" tone="muted" className="pt-1 text-center">
        This version charges nothing. Purchases are simulated on this device and do not renew.
      </AppText>
      <View className="flex-row flex-wrap justify-center">
        <PolicyLink label="Privacy policy" url={build.privacyUrl} />
        <PolicyLink label="Terms of use" url={build.termsUrl} />
      </View>
    </View>
  );
}
