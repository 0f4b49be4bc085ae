import { findHits, snippetRuns } from '@avregs/edition/search';
import { useRoute } from '@react-navigation/native';
import { Text } from 'react-native';

import type { RouteProps } from '../../../navigation/routes';

/** A definition seldom repeats its term, so a search's hits are marked in the term as well. */
export function FoundTerm({ term }: { term: string }) {
  const { query = '' } = useRoute<RouteProps<'Reader'>['route']>().params;
  return snippetRuns({ text: term, bold: findHits(term, query) }).map(({ text, bold }, index) =>
    bold ? (
      <Text key={index} testID="termHit" className="bg-hit">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
