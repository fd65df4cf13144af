/** Works on one input at a time. Of those that arrive meanwhile, only the newest goes next. */
export function newestOnly<Input>(work: (input: Input) => Promise<void>): (input: Input) => void {
  let waiting: Input | undefined;
  let isBusy = false;

  function next(): void {
    const input = waiting;
    waiting = undefined;
    isBusy = input !== undefined;
    if (input !== undefined) void work(input).finally(next);
  }

  return (input) => {
    waiting = input;
    if (!isBusy) next();
  };
}
