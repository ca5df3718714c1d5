import { getPlayerName, PAIRING_LIMITS } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCanMarkPlayed } from '../../../hooks/pairings/useCanMarkPlayed';
import type { RoundEditor } from '../../../hooks/pairings/useRoundEditor';
import { toastError } from '../../../services/errorText';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { saveSession } from '../../../services/pairings/sessionWrites';
import { Button, Icon, Row, Text, toast, Touchable, type Action, type IconName } from '../../ui';
import { EngineProgress } from '../EngineProgress';

interface ResultToolbarProps {
  loaded: LoadedSession;
  editor: RoundEditor;
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 50, justifyContent: 'center' },
  toolButton: { flexGrow: 1, minWidth: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
  primary: { flexGrow: 4, minWidth: 130 },
});

function ToolButton(props: Action & { icon: IconName; disabled: boolean }): ReactElement {
  const { icon, label, ...touchable } = props;
  return (
    <Touchable {...touchable} style={styles.toolButton}>
      <Icon name={icon} size={24} />
      <Text variant="tag" tone="secondary" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

function PrimaryButton({ loaded, editor }: ResultToolbarProps): ReactElement {
  const { t } = useTranslation(['pairings', 'common']);
  const { playedRounds, rounds } = loaded.session;
  const canMarkPlayed = useCanMarkPlayed(loaded);
  if (loaded.syncState === 'unsaved') {
    const handleSave = (): Promise<void> =>
      saveSession(loaded)
        .then(() => toast.success(t('saved')))
        .catch(toastError);
    return <Button label={t('common:save')} onPress={handleSave} />;
  }
  if (playedRounds === rounds) {
    return (
      <Text variant="label" tone="secondary" align="center">
        {t('allPlayed')}
      </Text>
    );
  }
  if (editor.roundIndex === playedRounds) {
    return <Button label={t('markPlayed')} disabled={!canMarkPlayed} onPress={editor.markPlayed} />;
  }
  return (
    <Button
      variant="tinted"
      label={t('showCurrent')}
      onPress={() => editor.showRound(playedRounds)}
    />
  );
}

function ToolbarContent({ loaded, editor }: ResultToolbarProps): ReactElement {
  const { t } = useTranslation(['pairings', 'common']);
  if (editor.isRegenerating) return <EngineProgress />;
  if (editor.selectedId) {
    return (
      <Row>
        <Icon name="swap-horizontal" tone="caution" size={26} />
        <Text variant="strong" role="alert" numberOfLines={2} grow>
          {t('swap.prompt', { name: getPlayerName(loaded.session, editor.selectedId) })}
        </Text>
        <Button
          compact
          variant="tinted"
          label={t('common:cancel')}
          onPress={editor.clearSelection}
        />
      </Row>
    );
  }
  return (
    <Row gap="xs" wrap>
      <ToolButton
        icon="undo"
        label={t('common:undo')}
        disabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      <ToolButton
        icon="shuffle-variant"
        label={t('regenerate')}
        disabled={!editor.canEditRound}
        onPress={editor.regenerateGames}
      />
      <ToolButton
        icon="account-edit-outline"
        label={t('editSetup')}
        disabled={loaded.session.playedRounds === PAIRING_LIMITS.rounds}
        onPress={() => router.push(`/pairings/${loaded.id}/edit`)}
      />
      <View style={styles.primary}>
        <PrimaryButton loaded={loaded} editor={editor} />
      </View>
    </Row>
  );
}

/** Keeps one height in all of its states, so that the courts do not shift between two taps. */
export function ResultToolbar(props: ResultToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <ToolbarContent {...props} />
    </View>
  );
}
