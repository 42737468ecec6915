import { Eye, EyeOff } from 'lucide-react';
import { useState } from 'react';

import Field from './Field.jsx';
import IconButton from './IconButton.jsx';

/** Other props, such as those of react-hook-form's `register`, go to the input. */
export default function TextField({
  label,
  hint,
  error,
  icon: Icon,
  type = 'text',
  className,
  ...inputProps
}) {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isPassword = type === 'password';
  const paddingClasses = `${Icon ? 'pl-12' : 'pl-4'} ${isPassword ? 'pr-14' : 'pr-4'}`;

  const renderControl = controlProps => (
    <>
      {Icon && (
        <Icon
          aria-hidden
          className="pointer-events-none absolute left-4 size-5 text-text-secondary"
        />
      )}
      <input
        {...controlProps}
        {...inputProps}
        type={isPasswordVisible ? 'text' : type}
        className={`${controlProps.className} ${paddingClasses}`}
      />
      {isPassword && (
        <IconButton
          icon={isPasswordVisible ? EyeOff : Eye}
          label={isPasswordVisible ? 'Hide password' : 'Show password'}
          onClick={() => setIsPasswordVisible(!isPasswordVisible)}
          className="absolute right-1.5"
        />
      )}
    </>
  );

  return <Field {...{ label, hint, error, className, renderControl }} />;
}
