import { memo } from 'react';
import { View } from 'react-native';
import { foldText } from '../../../../../domain/text.js';
import { Card, GlutenLevel, Icon, Meta, Stack, Text, Touchable } from '../../../components';
import { TickBox } from '../../../components/ui/TickBox';
import { useTranslation } from '../../../i18n';
import { radius, space, TARGET, themedStyles } from '../../../theme';
import { Circle, CircleCheck, Link, MapPin, MapPinOff, StickyNote } from '../../../theme/icons';

const siteOf = (link) => /\/\/(?:www\.)?([^/?#]+)/.exec(link)?.[1];

function Details({ row }) {
  const { t } = useTranslation();
  const isOtherName = row.matchedName && foldText(row.matchedName) !== foldText(row.title);
  const where = [isOtherName && row.matchedName, row.address].filter(Boolean).join(' · ');
  const isMatched = row.match === 'matched';
  return (
    <Stack grow gap="xs">
      <Text variant="strong" numberOfLines={3}>
        {row.title}
      </Text>
      {where || isMatched ? (
        <Meta icon={isMatched ? MapPin : MapPinOff} lines={2}>
          {where || t('lists.review.ownPin')}
        </Meta>
      ) : null}
      {row.note ? (
        <Meta icon={StickyNote} lines={2}>
          {row.note}
        </Meta>
      ) : null}
      {row.link ? (
        <Meta icon={Link} lines={1}>
          {siteOf(row.link)}
        </Meta>
      ) : null}
      {row.place && <GlutenLevel place={row.place} />}
    </Stack>
  );
}

function Choice({ title, detail, place, isChosen, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isChosen && styles.chosen]}
    >
      <Icon glyph={isChosen ? CircleCheck : Circle} size={20} tone={isChosen ? 'action' : 'muted'} />
      <Stack grow gap="xs">
        <Text variant="label">{title}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
        {place && <GlutenLevel place={place} />}
      </Stack>
    </Touchable>
  );
}

/** A row of the list, to tick or untick. An unsure one has no pin until one of its choices is picked. */
export const ReviewRow = memo(function ReviewRow({ entry: { key, row, group, isKept, choice }, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (group === 'double') {
    return (
      <Card>
        <Details row={row} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isKept}
        onPress={() => onChange(key, { isKept: !isKept })}
        style={styles.row}
      >
        <TickBox isTicked={isKept} />
        <Details row={row} />
      </Touchable>
      {isKept && row.choices.length > 0 && (
        <View role="radiogroup" aria-label={row.title}>
          {row.choices.map((one, i) => (
            <Choice
              key={i}
              title={one.name}
              detail={one.address}
              place={one.place}
              isChosen={one === choice}
              onPress={() => onChange(key, { choice: one })}
            />
          ))}
          <Choice
            title={t('lists.review.noPin')}
            isChosen={!choice}
            onPress={() => onChange(key, { choice: undefined })}
          />
        </View>
      )}
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingVertical: 12 },
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 14 },
  choice: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.action },
}));
