import { useTranslation } from '../../i18n';
import { flushQueue, tripActions, useSync } from '../../sync';
import { editOf, typedTextOf } from '../../sync/notices';
import { isEdit } from '../../sync/operations';
import { confirm, Notice, Row, toast } from '..';
import { CloudAlert } from '../../theme/icons';
import { CopyButton, NoticeButton } from './NoticeParts';
import { editName } from './words';

/** An edit that the server keeps failing on, which holds up the later edits of its trip. */
export function StuckEditNotice({ op }) {
  const { t } = useTranslation();
  const count = useSync(
    ({ ops }) => ops.filter((other) => other.tripId === op.tripId && other.key !== op.key && isEdit(other)).length,
  );
  const typed = typedTextOf({ edits: [editOf(op)] });

  async function retry() {
    if (!(await flushQueue(op.tripId))) toast(t('members.stuck.stillFailing'));
  }

  async function discard() {
    const sure = await confirm({
      title: t('members.stuck.discardTitle'),
      message: [editName(op), typed].filter(Boolean).join('\n\n'),
      confirmLabel: t('common.discard.confirm'),
      destructive: true,
    });
    if (sure) await tripActions.discardEdit(op.key);
  }

  return (
    <Notice
      tone="warning"
      icon={CloudAlert}
      title={t('members.stuck.title', { what: editName(op) })}
      message={t('members.stuck.message', { count })}
    >
      <Row wrap gap="xs">
        <NoticeButton title={t('members.stuck.retry')} onPress={retry} />
        {typed ? <CopyButton text={typed} /> : null}
        <NoticeButton kind="quiet" title={t('members.stuck.discard')} onPress={discard} />
      </Row>
    </Notice>
  );
}
