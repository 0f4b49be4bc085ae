import { messageOf } from '@avregs/edition/errors';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Callout } from '../../ui/Callout';
import { LabelButton } from '../../ui/LabelButton';
import { Panel } from '../../ui/Panel';
import { exportToFile, importFromFile } from './transfer';

const TRANSFERS = [
  { label: 'Export', icon: 'share-outline', run: exportToFile, failure: 'Nothing was exported.' },
  {
    label: 'Import',
    icon: 'download-outline',
    run: importFromFile,
    failure: 'Nothing was imported.',
  },
] as const;

export function TransferSetting() {
  const { mutate, isPending, data, error, variables } = useMutation({
    mutationFn: ({ run }: (typeof TRANSFERS)[number]) => run(),
  });
  return (
    <Panel>
      <AppText kind="small" tone="muted">
        Your bookmarks, highlights, notes and progress are on this device only. Export them as one
        file, to keep or to import on another.
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {TRANSFERS.map((transfer) => (
          <LabelButton
            key={transfer.label}
            look="secondary"
            className="grow"
            icon={transfer.icon}
            label={transfer.label}
            disabled={isPending}
            onPress={() => mutate(transfer)}
          />
        ))}
      </View>
      {data && (
        <View role="status">
          <Callout tone="accent" icon="information-circle" text={data} />
        </View>
      )}
      {error && (
        <Callout
          tone="danger"
          icon="alert-circle"
          text={`${variables.failure} ${messageOf(error)}`}
        />
      )}
    </Panel>
  );
}
