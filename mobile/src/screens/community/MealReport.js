import { QUESTIONS } from '../../../../domain/places/visits.js';
import { Card, Notice, SwitchRow, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { CircleCheck, CircleOff, TriangleAlert, Utensils } from '../../theme/icons';

const LOOKS = {
  fine: { icon: CircleCheck, tone: 'action' },
  ill: { icon: TriangleAlert, tone: 'warning' },
  did_not_eat: { icon: CircleOff, tone: 'brown' },
};

/** How the author's meal at a stop went. */
export function MealReport({ report }) {
  const { t } = useTranslation();
  const answers = QUESTIONS.filter((question) => typeof report[question] === 'boolean').map((question) =>
    t(report[question] ? `visits.topics.${question}` : `visits.lacking.${question}`),
  );
  const outcome = t(`community.meals.${report.outcome}`);
  const words = answers.length > 0 ? { title: outcome, message: answers.join(' · ') } : { message: outcome };
  return <Notice {...LOOKS[report.outcome]} {...words} style={{ marginTop: space.xs }} />;
}

/** The author's choice. `count` is how many of their reports it would show now. */
export function MealReportsChoice({ count, ...choice }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SwitchRow
        icon={Utensils}
        title={t('publishing.reports.title')}
        detail={t('publishing.reports.found', { count })}
        {...choice}
      />
      <Text variant="meta" tone="text">
        {t('publishing.reports.links')}
      </Text>
      <Text variant="meta">{t('publishing.reports.atOnce')}</Text>
    </Card>
  );
}
