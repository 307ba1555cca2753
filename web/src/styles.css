@import '@fontsource/montserrat/500.css';
@import '@fontsource/montserrat/600.css';
@import '@fontsource/montserrat/700.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  :root {
    --control-size: 40px;
    color-scheme: light dark;
    accent-color: var(--color-primary);
    scrollbar-color: var(--color-track) transparent;
  }
  :root[data-theme='light'] {
    color-scheme: light;
  }
  :root[data-theme='dark'] {
    color-scheme: dark;
  }
  @media (pointer: coarse) {
    :root {
      --control-size: 44px;
    }
  }
  body {
    @apply bg-background text-body font-medium text-foreground antialiased;
  }
  svg {
    @apply shrink-0;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent;
  }
  input[type='checkbox'] {
    @apply cursor-pointer appearance-none rounded border-2 border-neutral-solid bg-surface bg-origin-border forced-colors:appearance-auto;
  }
  input[type='checkbox']:is(:checked, :indeterminate) {
    @apply border-transparent bg-primary;
    background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='m4 8 3 3 5-6' fill='none' stroke='white' stroke-width='2'/%3E%3C/svg%3E");
  }
  input[type='checkbox']:indeterminate {
    background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='M4 8h8' stroke='white' stroke-width='2'/%3E%3C/svg%3E");
  }
  input[type='color'] {
    @apply cursor-pointer p-0;
  }
  input::-webkit-color-swatch-wrapper {
    @apply p-0;
  }
  input::-webkit-color-swatch {
    @apply rounded-tile border-0;
  }
  input::placeholder {
    @apply text-muted;
  }
  @media (prefers-reduced-motion: no-preference) {
    dialog[open] {
      animation: enter 160ms ease-out;
    }
  }
  @keyframes enter {
    from {
      transform: translateY(12px) scale(0.98);
    }
  }
}

@layer components {
  .card {
    @apply rounded-card border-2 border-outline bg-surface;
  }
  .hint {
    @apply text-secondary text-muted;
  }
  .input {
    @apply h-control w-full min-w-0 rounded-tile border border-track bg-inset px-3 font-medium focus-visible:outline-offset-0 aria-[invalid=true]:border-danger;
  }
  .chip {
    @apply inline-flex h-8 shrink-0 items-center gap-1.5 rounded-full border border-track bg-surface px-3 text-xs font-semibold hover:bg-inset active:translate-y-px aria-pressed:border-primary aria-pressed:bg-primary aria-pressed:text-on-solid [@media(pointer:coarse)]:h-control;
  }
  /* A label around a visually hidden radio button or checkbox. */
  .choice {
    @apply relative cursor-pointer outline-2 outline-offset-2 outline-accent has-[:disabled]:cursor-not-allowed has-[:disabled]:opacity-50 has-[:focus-visible]:outline;
  }
  .choice > input {
    @apply absolute inset-0 z-10 size-full cursor-[inherit] opacity-0;
  }
  .slider {
    @apply h-7 w-full cursor-pointer appearance-none rounded-full bg-transparent;
  }
  .slider::-webkit-slider-runnable-track {
    @apply h-2 rounded-full;
    background: var(--slider-track);
  }
  .slider::-moz-range-track {
    @apply h-2 rounded-full;
    background: var(--slider-track);
  }
  .slider::-webkit-slider-thumb {
    @apply -mt-2 size-6 appearance-none rounded-full border border-solid border-neutral-solid bg-white shadow;
  }
  .slider::-moz-range-thumb {
    @apply size-6 rounded-full border border-solid border-neutral-solid bg-white shadow;
  }
}
