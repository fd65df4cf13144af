import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { UnlockGate } from '@/components/unlock-gate';
import { WithWordFonts } from '@/components/words/with-word-fonts';
import { WordResults } from '@/components/words/word-results';
import { WordSheet } from '@/components/words/word-sheet';
import { t } from '@/locales';
import { studyRoute } from '@/navigation/study-route';
import type { StudyRoutes } from '@/types/navigation';

export function DictionaryScreen({
  route,
  navigation,
}: NativeStackScreenProps<StudyRoutes, 'Dictionary'>): ReactElement {
  const [text, setText] = useState('');
  const word = route.params?.word;
  return (
    <Screen level="withinTab" surface="card" title={t('dictionary.title')}>
      <UnlockGate isInset>
        <SearchField autoFocus label={t('dictionary.field')} value={text} onChangeText={setText} />
        <WithWordFonts>
          {text.trim() ? (
            <WordResults
              text={text}
              onOpen={(id) => navigation.setParams({ word: { strongsIds: [id] } })}
            />
          ) : (
            <Notice icon="language" message={t('dictionary.hint')} />
          )}
        </WithWordFonts>
      </UnlockGate>
      {word && (
        <WordSheet
          word={word}
          wayBack={(left) => ({ route: studyRoute('Dictionary', { word: left }) })}
          onChange={(changed) => navigation.setParams({ word: changed })}
          onClose={() => navigation.setParams({ word: undefined })}
        />
      )}
    </Screen>
  );
}
