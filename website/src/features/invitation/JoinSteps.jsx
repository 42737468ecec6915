const STEPS = [
  'Open Chalkbell on a phone or tablet.',
  'Scan the QR code, or type the room code.',
  'Sign in with the account your school gave you.',
];

export default function JoinSteps() {
  return (
    <ol className="flex flex-col gap-3 text-left">
      {STEPS.map((step, index) => (
        <li key={step} className="flex items-center gap-3">
          <span className="flex size-8 shrink-0 items-center justify-center rounded-pill bg-accent-brand text-body-strong">
            {index + 1}
          </span>
          {step}
        </li>
      ))}
    </ol>
  );
}
