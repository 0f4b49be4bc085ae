import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  HTMLContentModel,
  HTMLElementModel,
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
  type TRenderEngineConfig,
} from 'react-native-render-html';

import { usePalette } from '../../../theme/palette';
import { PAINTS } from './paint';
import { RENDERERS } from './renderers';
import { useTextStyles } from './textStyles';

const ELEMENT_MODELS = {
  word: HTMLElementModel.fromCustomModel({
    tagName: 'word',
    contentModel: HTMLContentModel.textual,
  }),
};

/**
 * The library keeps its defaults in `defaultProps`, which React 19 ignores on phones but not in the
 * browser. Every setting is therefore given here.
 */
function useEngineConfig(): TRenderEngineConfig {
  const palette = usePalette();
  const textStyles = useTextStyles();
  return useMemo(() => {
    const paints = PAINTS.map((paint) => [paint, { backgroundColor: palette[paint] }]);
    return {
      htmlParserOptions: { decodeEntities: true },
      emSize: textStyles.body.fontSize,
      enableUserAgentStyles: false,
      enableCSSInlineProcessing: false,
      ignoredDomTags: [],
      ignoredStyles: [],
      systemFonts: [],
      fallbackFonts: { serif: 'serif', monospace: 'monospace', 'sans-serif': 'System' },
      customHTMLElementModels: ELEMENT_MODELS,
      baseStyle: { ...textStyles.body, whiteSpace: 'pre' },
      tagsStyles: {
        b: { fontWeight: '700' },
        i: { fontStyle: 'italic' },
        sub: { fontSize: textStyles.body.fontSize * 0.65 },
        sup: { fontSize: textStyles.body.fontSize * 0.75 },
        a: { color: palette.accent, textDecorationLine: 'underline' },
      },
      classesStyles: {
        ...textStyles,
        ...Object.fromEntries(paints),
        label: { fontWeight: '700' },
        aside: { color: palette.muted, fontStyle: 'italic', fontWeight: '400' },
        restored: { fontStyle: 'italic' },
        term: {
          color: palette.ink,
          textDecorationStyle: 'dotted',
          textDecorationColor: palette.muted,
          // Android's underline is always solid, and alone would pass for emphasis.
          ...(Platform.OS === 'android' && { backgroundColor: palette.raised }),
        },
      },
    };
  }, [palette, textStyles]);
}

export function HtmlProvider({ children }: { children: ReactNode }) {
  return (
    <TRenderEngineProvider {...useEngineConfig()}>
      <RenderHTMLConfigProvider renderers={RENDERERS}>{children}</RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
