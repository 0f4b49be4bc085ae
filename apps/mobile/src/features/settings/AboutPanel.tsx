import Constants from 'expo-constants';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { DISCLAIMER } from './disclaimer';

const FACTS = {
  Disclaimer: DISCLAIMER,
  'Content sources':
    'Title 14 and the parts of Title 49 come from the eCFR (ecfr.gov), which is not the ' +
    'official legal edition. The Aeronautical Information Manual and the Pilot/Controller ' +
    'Glossary come from the FAA (faa.gov). Study tracks and search terms are not the FAA’s: ' +
    'they were made by AI, and no instructor has reviewed them.',
  Credit: 'Typo repair uses the SCOWL word lists, copyright 2000–2016 by Kevin Atkinson.',
  Privacy: 'There are no accounts. Searches, notes and highlights stay on this device.',
  Version: Constants.expoConfig?.version,
};

export function AboutPanel() {
  return (
    <Panel>
      {Object.entries(FACTS).map(([title, text]) => (
        <View key={title} className="gap-0.5">
          <AppText kind="strong">{title}</AppText>
          <AppText tone="muted">{text}</AppText>
        </View>
      ))}
    </Panel>
  );
}
