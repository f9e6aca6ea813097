import type { ReactNode } from "react";

/** `className` gives the box that holds its place until then. */
export type OnceInViewProps = { className: string; children: ReactNode };

/** Mounts what costs a request once it is scrolled to. A phone's list does that for whole rows. */
export const OnceInView = ({ children }: OnceInViewProps): ReactNode => children;
