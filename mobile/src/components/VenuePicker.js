import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { t } from '../i18n';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { PinDropper } from './PinDropper';
import { PlaceRow } from './PlaceRow';
import { SearchResults } from './SearchResults';
import { Labelled, TextField } from './TextField';

/** A form field for where something is. `value` is `{ name, address, lat, lng, place? }` or null. */
export function VenuePicker({ label, value, near, landmarks, type, error, startPinning = false, onChange }) {
  const [text, setText] = useState('');
  const [pinning, setPinning] = useState(startPinning);

  function pick(result) {
    setText('');
    setPinning(false);
    onChange(result);
  }

  const change = <Button small kind="soft" title={t('common.venue.change')} onPress={() => pick(null)} />;
  return (
    <Labelled label={label} error={error}>
      {value ? (
        <Card>
          <ListRow
            icon={MapPinned}
            title={value.name}
            detail={value.address !== value.name && value.address}
            end={change}
          />
        </Card>
      ) : (
        <TextField
          hideLabel
          icon={Search}
          label={t('common.venue.search')}
          value={text}
          onChange={setText}
          autoCorrect={false}
        />
      )}
      {!value && text.trim() ? (
        <SearchResults
          text={text}
          near={near}
          renderResult={(result, i) => (
            <PlaceRow key={i} place={result} listing={result.place ?? null} onPress={() => pick(result)} />
          )}
        />
      ) : null}
      {pinning && <PinDropper pin={value} near={near} landmarks={landmarks} type={type} onPick={onChange} />}
      {!pinning && !value && (
        <Button small kind="soft" icon={MapPinned} title={t('common.venue.dropPin')} onPress={() => setPinning(true)} />
      )}
    </Labelled>
  );
}
