import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { TRANSLATIONS, TRANSLATION_IDS } from '@/constants/translations';
import { t } from '@/locales';
import type { TranslationId } from '@/types/bible';

type Props = { chosen: TranslationId; onChoose: (id: TranslationId) => void };

export function TranslationChoices({ chosen, onChoose }: Props): ReactElement {
  return (
    <View role="radiogroup">
      {TRANSLATION_IDS.map((id, index) => (
        <ListRow
          key={id}
          label={TRANSLATIONS[id].name}
          detail={t(`translations.${id}`)}
          isChosen={id === chosen}
          isFirst={index === 0}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}
