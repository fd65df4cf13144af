import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { FONT_SIZE } from '@/constants/settings';
import { useFeatures } from '@/contexts/features-context';
import { useBookType } from '@/hooks/use-book-type';
import { t } from '@/locales';

export function FontSizeCard(): ReactElement {
  const { settings } = useFeatures();
  const type = useBookType();
  return (
    <Card>
      <Stepper
        label={t('settings.fontSize')}
        value={type.fontSize}
        min={FONT_SIZE.min}
        max={FONT_SIZE.max}
        onChange={(fontSize) => settings.setState({ fontSize })}
      />
      <Text style={type}>{t('settings.fontSample')}</Text>
    </Card>
  );
}
