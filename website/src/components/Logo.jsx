import logoUrl from '../../../assets/logo.svg';

export default function Logo() {
  return (
    <span className="flex items-center gap-3 text-title">
      <img src={logoUrl} alt="" className="size-10" />
      Chalkbell
    </span>
  );
}
