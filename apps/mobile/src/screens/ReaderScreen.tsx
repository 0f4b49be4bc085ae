import { useState } from 'react';

import { NotInEdition } from '../features/library/NotInEdition';
import { useTurnWithVoice } from '../features/reader/followVoice';
import { Reader } from '../features/reader/Reader';
import { useSection } from '../features/reader/useSection';
import type { ReaderParams, RouteProps } from '../navigation/routes';
import { Page } from '../ui/Page';

export function ReaderScreen({ route: { params }, navigation }: RouteProps<'Reader'>) {
  const section = useSection(params.id, params.track);
  const [isHeld, setIsHeld] = useState(false);
  const turn = (to: ReaderParams) => navigation.replaceParams(to);
  useTurnWithVoice(params.id, isHeld, turn);

  if (section === null) return <NotInEdition />;
  if (!section) return <Page />;
  return (
    <Reader
      // A link from outside the app changes the params of the screen that is already open.
      key={JSON.stringify(params)}
      section={section}
      params={params}
      onTurn={turn}
      onHold={setIsHeld}
    />
  );
}
