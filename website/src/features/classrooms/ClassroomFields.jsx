import { getTitleProblem } from '@chalkbell/functions/shared/classrooms';
import { useController, useFormState } from 'react-hook-form';

import { IconTile, SelectField, TextField } from '../../components/index.js';
import { formatInterval } from './formatting.js';
import { MODES } from './modes.js';

const INTERVAL_CHOICES_SEC = [30, 60, 120, 300, 600, 1800];

export function TitleField({ form }) {
  const { errors } = useFormState({ control: form.control });

  return (
    <TextField
      {...form.register('title', { validate: getTitleProblem })}
      label="Title"
      hint="Anyone with the room code can see it."
      error={errors.title?.message}
      autoComplete="off"
      dir="auto"
      data-autofocus
    />
  );
}

/** With a `lockedMode`, no other mode can be chosen. */
function ModeOptions({ field, lockedMode }) {
  return (
    <fieldset className="flex min-w-0 flex-col gap-2">
      <legend className="mb-1.5 text-caption-strong">Type</legend>
      {Object.entries(MODES).map(([mode, { label, description, icon, tone }]) => (
        <label
          key={mode}
          className="flex items-center gap-3 rounded-medium border-regular border-border-muted py-2.5 pr-4 pl-2.5 has-checked:border-border has-checked:bg-accent-brand-tint has-enabled:cursor-pointer has-disabled:not-has-checked:bg-surface-muted"
        >
          <IconTile icon={icon} tone={tone} />
          <span className="grow">
            <span className="block text-body-strong">{label}</span>
            <span className="block text-caption text-text-secondary">{description}</span>
          </span>
          <input
            type="radio"
            name={field.name}
            checked={field.value === mode}
            disabled={lockedMode !== null && mode !== lockedMode}
            onChange={() => field.onChange(mode)}
            className="size-5 shrink-0"
          />
        </label>
      ))}
      {lockedMode !== null && (
        <p className="text-caption text-text-secondary">You can change this after the lesson.</p>
      )}
    </fieldset>
  );
}

/** The fields `title`, `mode` and `inspectionIntervalSec` of `form`. */
export default function ClassroomFields({ form, lockedMode = null }) {
  const { field: modeField } = useController({ control: form.control, name: 'mode' });
  const savedIntervalSec = form.formState.defaultValues.inspectionIntervalSec;
  const intervalOptions = [...new Set([...INTERVAL_CHOICES_SEC, savedIntervalSec])]
    .sort((first, second) => first - second)
    .map(value => ({ value, label: formatInterval(value) }));

  return (
    <>
      <TitleField form={form} />
      <ModeOptions field={modeField} lockedMode={lockedMode} />
      {modeField.value === 'interactive' && (
        <SelectField
          {...form.register('inspectionIntervalSec', { valueAsNumber: true })}
          label="Photo inspection interval"
          hint="Photos are taken only while you turn inspection on in class."
          options={intervalOptions}
        />
      )}
    </>
  );
}
