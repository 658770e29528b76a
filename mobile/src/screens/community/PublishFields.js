import { PUBLISH_LIMITS, TRIP_TAGS } from '../../../../domain/community/publishing.js';
import { codePointCount } from '../../../../domain/text.js';
import { Card, Labelled, Pill, Row, TextField } from '../../components';
import { useTranslation } from '../../i18n';

export function PublishFields({ form }) {
  const { t } = useTranslation();
  const { summary, tags } = form.values;
  const toggle = (tag) => form.set({ tags: TRIP_TAGS.filter((other) => tags.includes(other) !== (other === tag)) });
  return (
    <Card>
      <TextField
        multiline
        label={t('publishing.summary')}
        hint={t('publishing.summaryHint', { left: PUBLISH_LIMITS.summary - codePointCount(summary) })}
        maxLength={PUBLISH_LIMITS.summary}
        {...form.field('summary')}
      />
      <Labelled label={t('publishing.tags')} hint={t('publishing.tagsHint', { count: PUBLISH_LIMITS.tags })}>
        <Row wrap role="group" aria-label={t('publishing.tags')} style={{ rowGap: 0 }}>
          {TRIP_TAGS.map((tag) => (
            <Pill
              key={tag}
              role="checkbox"
              title={t(`community.tags.${tag}`)}
              selected={tags.includes(tag)}
              disabled={!tags.includes(tag) && tags.length >= PUBLISH_LIMITS.tags}
              onPress={() => toggle(tag)}
            />
          ))}
        </Row>
      </Labelled>
    </Card>
  );
}
