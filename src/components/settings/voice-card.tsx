import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPEECH_RATES } from '@/constants/settings';
import { useFeatures } from '@/contexts/features-context';
import { chooseVoice } from '@/domain/voices';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales';
import type { Voice } from '@/types/speech';

function voiceName({ name, number }: Voice): string {
  return name ?? t('settings.numberedVoice', { number });
}

function voiceAccent({ region }: Voice): string {
  const accents: Record<string, string> = t('settings.accents', { returnObjects: true });
  return accents[region ?? ''] ?? accents.other;
}

export function VoiceCard(): ReactElement {
  const { speech, settings } = useFeatures();
  const voiceId = useSetting('voiceId');
  const speechRate = useSetting('speechRate');
  const [isChoosing, setIsChoosing] = useState(false);
  // Asked again on coming back, since the user may have gone to install a voice.
  const query = useQuery({
    queryKey: ['voices'],
    queryFn: () => speech.listVoices(),
    staleTime: 0,
    enabled: useIsForeground(),
  });
  const voices = query.data ?? [];
  const chosen = chooseVoice(voices, voiceId);

  return (
    <Card style={styles.card}>
      {chosen && (
        <ListRow
          isFirst
          leadsOn
          label={t('settings.voice')}
          detail={`${voiceName(chosen)} · ${voiceAccent(chosen)}`}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {!chosen && query.isError && (
        <Row spreads>
          <Text tone="quiet" style={[styles.noVoice, layout.fill]}>
            {t('settings.engineFailed')}
          </Text>
          <Chip label={t('common.retry')} onPress={() => query.refetch()} />
        </Row>
      )}
      {!chosen && query.isSuccess && (
        <Text tone="quiet" style={styles.noVoice}>
          {t('speech.problems.noVoice')}
        </Text>
      )}
      <Row wraps spreads>
        <Text>{t('settings.speed')}</Text>
        <Row role="radiogroup" gap={6}>
          {SPEECH_RATES.map((rate) => (
            <Chip
              key={rate}
              label={t('speech.rate', { rate })}
              isChosen={rate === speechRate}
              onPress={() => settings.setState({ speechRate: rate })}
            />
          ))}
        </Row>
      </Row>
      {isChoosing && (
        <Sheet title={t('settings.voice')} onClose={() => setIsChoosing(false)}>
          {voices.map((voice, index) => (
            <ListRow
              key={voice.id}
              label={voiceName(voice)}
              detail={voiceAccent(voice)}
              isChosen={voice === chosen}
              isFirst={index === 0}
              onPress={() => settings.setState({ voiceId: voice.id })}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  noVoice: { paddingVertical: 10 },
});
