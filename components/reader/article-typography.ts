import { createContext, use } from 'react';
import { I18nManager, Platform, type TextStyle, type ViewStyle } from 'react-native';

import { FONTS } from '@/constants/typography';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import type { ArticleContent } from '@/types/article';

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

const BODY_LINE_HEIGHT = 30 / 18;

export const ArticleDirectionContext = createContext<ArticleContent['direction']>('ltr');

/** The article's text styles, which follow the chosen font size and the article's direction. */
export function useArticleTypography() {
  const fontSize = useSettingsStore((settings) => settings.readerFontSize);
  const writingDirection = use(ArticleDirectionContext);
  // React Native already swaps left and right on a right-to-left device.
  const isMirrored = (writingDirection === 'rtl') !== Boolean(I18nManager.isRTL);
  const alignment: TextStyle = { writingDirection, textAlign: isMirrored ? 'right' : 'left' };
  const row: ViewStyle = { flexDirection: isMirrored ? 'row-reverse' : 'row' };

  function buildStyle(fontFamily: string, size: number, lineHeight: number): TextStyle {
    const roundedSize = Math.round(size);
    const roundedLineHeight = Math.round(roundedSize * lineHeight);
    return { fontFamily, fontSize: roundedSize, lineHeight: roundedLineHeight, ...alignment };
  }

  return {
    fontSize,
    alignment,
    row,
    title: buildStyle(FONTS.serifSemiBold, fontSize + 10, 1.28),
    heading2: buildStyle(FONTS.serifSemiBold, fontSize + 3, 1.33),
    heading3: buildStyle(FONTS.serifSemiBold, fontSize, 1.4),
    body: buildStyle(FONTS.serif, fontSize, BODY_LINE_HEIGHT),
    quote: buildStyle(FONTS.serifItalic, fontSize, BODY_LINE_HEIGHT),
    inlineCode: { fontSize: Math.round(fontSize * 0.85) },
    secondary: buildStyle(FONTS.sans, Math.max(12, fontSize * 0.75), 1.45),
  };
}
