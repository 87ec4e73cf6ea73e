import {Emitter} from './Emitter';

/** An observable value, in the shape that `useSyncExternalStore` takes. */
export class Store<State> {
  private readonly changes = new Emitter<State>();
  private state: State;

  constructor(initialState: State) {
    this.state = initialState;
  }

  readonly subscribe = this.changes.subscribe;

  readonly getState = (): State => this.state;

  setState(state: State): void {
    if (state !== this.state) {
      this.state = state;
      this.changes.emit(state);
    }
  }
}
