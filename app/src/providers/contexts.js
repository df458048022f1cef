import { createContext } from 'react';
import { textScale } from '../styles/theme';

/** What `openStation` gives, once, at launch. */
export const StationContext = createContext();

export const LocaleContext = createContext();

/** `ask(prompt)`, which resolves with the value of the button that was pressed. */
export const AskContext = createContext();

/** The prompt on show, and the place where it is drawn. */
export const PromptContext = createContext();

/** How the screen around a field finds it and scrolls to it. */
export const ScrollContext = createContext();

/** Whether the screen around a part is the top one of the stack. */
export const OnTopContext = createContext(true);

/** How many times its size the text within may grow to. */
export const TextScaleContext = createContext(textScale.content);

/** The width that a screen leaves to the part of it around a grid. */
export const ContentWidthContext = createContext(0);
