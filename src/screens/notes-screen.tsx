import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ColourChoices } from '@/components/notes/colour-choices';
import { MarkList } from '@/components/notes/mark-list';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SIZES } from '@/constants/theme';
import type { MarkQuery } from '@/features/notes';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';

const KINDS = [undefined, 'note', 'highlight'] as const;

export function NotesScreen(): ReactElement {
  const translationId = useTranslationId();
  const [text, setText] = useState('');
  const [{ kind, colour }, setFilter] = useState<Pick<MarkQuery, 'kind' | 'colour'>>({});
  const colours = (
    <ColourChoices
      size={26}
      chosen={colour}
      labelOf={(name) => t('notes.onlyColour', { colour: t(`notes.colours.${name}`) })}
      onChoose={(chosen) =>
        setFilter(chosen === colour ? {} : { kind: 'highlight', colour: chosen })
      }
    />
  );
  return (
    <Screen title={t('tabs.Notes')} actions={colours}>
      <SearchField label={t('notes.search')} value={text} onChangeText={setText} />
      <Row role="radiogroup" wraps style={styles.kinds}>
        {KINDS.map((other) => (
          <Chip
            key={other ?? 'all'}
            label={other ? t(`notes.kinds.${other}`) : t('common.all')}
            isChosen={other === kind}
            onPress={() => setFilter({ kind: other })}
          />
        ))}
      </Row>
      <MarkList translationId={translationId} text={text} kind={kind} colour={colour} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: SIZES.padding, paddingBottom: 4 },
});
