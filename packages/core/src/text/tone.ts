/** How a status or a message is colored. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';
