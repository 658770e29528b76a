import { useState } from 'react';
import { useTranslation } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { PinDropper } from './PinDropper';
import { ResultRow } from './ResultRow';
import { SearchResults } from './SearchResults';
import { Labelled, TextField } from '../ui/TextField';
import { MapPinned, Search } from '../../theme/icons';

/**
 * A form field for where something is. `value` is `{ name, address, lat, lng, place? }` or null, and stays until
 * another is picked or it is removed. A form that keeps unpicked text gives `onText`, and the `address` to start from.
 */
export function VenuePicker({
  label,
  searchLabel,
  value,
  address = '',
  near,
  landmarks,
  type,
  error,
  startPinning = false,
  onChange,
  onText,
}) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const [changing, setChanging] = useState(false);
  const [pinning, setPinning] = useState(startPinning);
  const text = typed ?? (value ? '' : address);
  const isOpen = changing || !value;

  function write(next) {
    setTyped(next);
    onText?.(next);
  }

  function take(venue) {
    setTyped(null);
    setChanging(false);
    onChange(venue);
  }

  function pick(result) {
    setPinning(false);
    take(result);
  }

  function change() {
    setPinning(false);
    setChanging(true);
  }

  function removePin() {
    onChange(null);
    if (typed) onText?.(typed);
  }

  const action = changing
    ? { title: t('search.where.removePin'), onPress: removePin }
    : { title: t('common.venue.change'), onPress: change };
  const keptHint = [t('search.where.keptAsText'), value && t('search.where.pinStays')].filter(Boolean).join(' ');
  return (
    <Labelled label={label} error={error}>
      {value && (
        <Card>
          <ListRow
            icon={MapPinned}
            title={value.name}
            detail={value.address !== value.name && value.address}
            end={<Button small kind="soft" {...action} />}
          />
        </Card>
      )}
      {isOpen && (
        <TextField
          hideLabel
          clearable
          icon={Search}
          label={searchLabel ?? t('common.venue.search')}
          hint={onText && text.trim() ? keptHint : t('search.pasteHint')}
          value={text}
          onChange={write}
          autoCorrect={false}
        />
      )}
      {isOpen && typed?.trim() ? (
        <SearchResults
          text={typed}
          near={near}
          renderResult={(result, i) => <ResultRow key={i} result={result} onPress={() => pick(result)} />}
        />
      ) : null}
      {pinning && <PinDropper pin={value} near={near} landmarks={landmarks} type={type} onPick={take} />}
      {!pinning && isOpen && (
        <Button small kind="soft" icon={MapPinned} title={t('common.venue.dropPin')} onPress={() => setPinning(true)} />
      )}
    </Labelled>
  );
}
