import { Logo } from '../components/index.js';

/** The frame of the pages that need no account: one column under a yellow band. */
export default function PublicLayout({ title, children }) {
  return (
    <div className="relative isolate min-h-dvh px-5 pb-12">
      <title>{`${title} · Chalkbell`}</title>
      <div className="absolute inset-x-0 top-0 -z-10 h-60 border-b-thick border-border bg-accent-brand medium:h-84" />
      <header className="flex justify-center pt-8 pb-7 medium:pt-20 medium:pb-10">
        <Logo />
      </header>
      <main className="mx-auto flex max-w-join-column flex-col gap-6">{children}</main>
    </div>
  );
}
