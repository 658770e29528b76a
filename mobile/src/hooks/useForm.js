import { useRef, useState } from 'react';
import { fieldErrors } from '../../../domain/messages.js';
import { useTranslation } from '../i18n';

const keepFields = (fields, keeps) => Object.fromEntries(Object.entries(fields).filter(([name]) => keeps(name)));

/**
 * A form checked by the same schema as the server. `toInput` turns what was typed into the schema's input.
 * A refusal is shown beside its field, or as `problem`, and nothing typed is lost. `summary` covers both, for a footer.
 */
export function useForm({ schema, initial, toInput = (values) => values, onSubmit }) {
  const { t } = useTranslation();
  const [start] = useState(initial);
  const [values, setValues] = useState(start);
  const [refused, setRefused] = useState({ fields: {}, bySchema: false });
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);

  function set(changes) {
    setValues((current) => ({ ...current, ...changes }));
    setRefused((current) => ({ ...current, fields: keepFields(current.fields, (name) => !(name in changes)) }));
  }

  function refuse(fields, message, { bySchema } = {}) {
    setRefused({ fields: fields ?? {}, bySchema });
    setProblem(Object.keys(fields ?? {}).some((path) => path.split('.')[0] in values) ? null : message);
  }

  async function submit() {
    if (submitting.current) return;
    const parsed = schema.safeParse(toInput(values));
    if (!parsed.success) return refuse(fieldErrors(parsed.error), parsed.error.issues[0].message, { bySchema: true });
    refuse(null, null);
    submitting.current = true;
    setBusy(true);
    try {
      // Lets `busy` reach the screen first, so that a discard guard does not stop the save from leaving.
      await new Promise((resolve) => setTimeout(resolve));
      await onSubmit(parsed.data, values);
    } catch (error) {
      refuse(error.fields, error.message);
    } finally {
      submitting.current = false;
      setBusy(false);
    }
  }

  /** Changing one field can put another right, as a first day does for a last day that was before it. */
  function remainingErrors() {
    if (!refused.bySchema) return refused.fields;
    const { error } = schema.safeParse(toInput(values));
    return keepFields(error ? fieldErrors(error) : {}, (name) => name in refused.fields);
  }

  const errors = remainingErrors();
  const changed = Object.keys(values).filter((name) => values[name] !== start[name]);
  const field = (name) => ({ value: values[name], onChange: (value) => set({ [name]: value }), error: errors[name] });
  const summary = problem ?? (Object.keys(errors).length > 0 && t('common.checkFields'));
  return { values, errors, problem, summary, busy, changed, dirty: changed.length > 0, set, field, submit };
}
