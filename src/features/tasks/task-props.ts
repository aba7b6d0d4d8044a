export interface TaskProps {
  readonly onDone: () => void;
  /** Called at each sign that the sleeper is working on it. */
  readonly onWork: () => void;
}
