import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { IDEA_FILTERS, ideasMentioning, indexOfDoubles } from '../../../../../domain/trips/ideas.js';
import { can } from '../../../../../domain/trips/members.js';
import {
  Button,
  Card,
  PillChoice,
  Placeholder,
  RoundButton,
  Row,
  SafetyNotice,
  Stack,
  Text,
  TextField,
  useBottomClearance,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { space } from '../../../theme';
import { CalendarPlus, FileUp, Lightbulb, Plus, Search } from '../../../theme/icons';
import { useShownTrip } from '../shownTrip';
import { HeartButton } from './HeartButton';
import { IdeaDays } from './IdeaDays';
import { IdeaSummary } from './IdeaSummary';

// A shorter list is read at a glance.
const FILTERS_FROM = 6;

function IdeaCard({ trip, idea, plannedOn, onOpen, onPlan }) {
  const { t } = useTranslation();
  const buttons = (
    <Stack gap="none" style={styles.buttons}>
      <HeartButton tripId={trip.id} idea={idea} />
      {can(trip.role, 'edit') && (
        <RoundButton
          icon={CalendarPlus}
          kind="soft"
          label={t('ideas.addTitleToDay', { title: idea.title })}
          onPress={() => onPlan(idea.id)}
        />
      )}
    </Stack>
  );
  return (
    <Card testID="idea" style={styles.card}>
      <IdeaSummary
        trip={trip}
        idea={idea}
        details={[plannedOn > 0 && t('meals.alsoOnDay', { number: plannedOn })]}
        onPress={() => onOpen(idea.id)}
        end={buttons}
      />
    </Card>
  );
}

function Starts({ tripId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap>
      <Button
        small
        icon={Plus}
        title={t('ideas.add')}
        style={styles.start}
        onPress={() => navigation.navigate('AddStop', { tripId, to: 'ideas' })}
      />
      <Button
        small
        kind="secondary"
        icon={FileUp}
        title={t('lists.open')}
        style={styles.start}
        onPress={() => navigation.navigate('IdeaImport', { tripId })}
      />
    </Row>
  );
}

/** The latest come first. Hearts only filter, so that no row moves from under the finger that hearts it. */
const matching = (ideas, filter, text) => ideasMentioning(ideas, text).filter(IDEA_FILTERS[filter]).reverse();

/** The open trip's ideas. `onOpen(id)` shows one's sheet. */
export const IdeasPanel = memo(function IdeasPanel({ onOpen }) {
  const { t } = useTranslation();
  const trip = useShownTrip();
  const paddingBottom = useBottomClearance();
  const [filter, setFilter] = useState('all');
  const [text, setText] = useState('');
  const [planningId, setPlanningId] = useState(null);
  const editable = can(trip.role, 'edit');
  const planning = editable && trip.ideas.find(({ id }) => id === planningId);
  const hasFilters = trip.ideas.length >= FILTERS_FROM || filter !== 'all' || text !== '';
  const planned = useMemo(() => indexOfDoubles(trip.stops), [trip.stops]);
  const dayNumberOf = ([stop]) => trip.days.findIndex(({ id }) => id === stop?.dayId) + 1;

  const header = (
    <Stack gap="sm">
      {editable && <Starts tripId={trip.id} />}
      {hasFilters && (
        <>
          <TextField
            hideLabel
            clearable
            icon={Search}
            label={t('ideas.search', { count: trip.ideas.length })}
            value={text}
            onChange={setText}
            autoCorrect={false}
          />
          <PillChoice
            label={t('ideas.filters.label')}
            options={Object.keys(IDEA_FILTERS).map((value) => ({ value, title: t(`ideas.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </Stack>
  );
  const empty =
    trip.ideas.length > 0 ? (
      <Text tone="muted" center>
        {t('ideas.noneMatch')}
      </Text>
    ) : (
      <Placeholder
        icon={Lightbulb}
        title={t('ideas.empty.title')}
        message={t(editable ? 'ideas.empty.message' : 'ideas.empty.viewer')}
      />
    );
  return (
    <>
      <FlatList
        testID="ideas"
        data={matching(trip.ideas, filter, text)}
        renderItem={({ item }) => (
          <IdeaCard
            trip={trip}
            idea={item}
            plannedOn={dayNumberOf(planned.find(item))}
            onOpen={onOpen}
            onPlan={setPlanningId}
          />
        )}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={trip.ideas.length > 0 ? <SafetyNotice /> : null}
      />
      {planning && <IdeaDays trip={trip} idea={planning} onClose={() => setPlanningId(null)} />}
    </>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingTop: space.sm, gap: space.sm },
  card: { paddingVertical: space.sm, paddingRight: space.sm },
  buttons: { alignSelf: 'flex-start', alignItems: 'center' },
  start: { flexGrow: 1, flexBasis: '40%' },
});
