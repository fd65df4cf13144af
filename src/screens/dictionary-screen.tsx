import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { UnlockGate } from '@/components/unlock-gate';
import { WithWordFonts } from '@/components/words/with-word-fonts';
import { WordResults } from '@/components/words/word-results';
import { WordSheet } from '@/components/words/word-sheet';
import { t } from '@/locales';
import type { StrongsId } from '@/types/words';

export function DictionaryScreen(): ReactElement {
  const [text, setText] = useState('');
  const [openId, setOpenId] = useState<StrongsId>();
  return (
    <Screen level="withinTab" surface="card" title={t('dictionary.title')}>
      <UnlockGate isInset>
        <SearchField autoFocus label={t('dictionary.field')} value={text} onChangeText={setText} />
        <WithWordFonts>
          {text.trim() ? (
            <WordResults text={text} onOpen={setOpenId} />
          ) : (
            <Notice icon="language" message={t('dictionary.hint')} />
          )}
        </WithWordFonts>
      </UnlockGate>
      {openId && <WordSheet strongsIds={[openId]} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
