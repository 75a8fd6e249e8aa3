import type { Command } from '#features/model/domain';
import type { EditableValue } from '../../../domain';
import { isCommitCurrent } from '../../session/commits';
import type { Commit, ToolHost } from '../../ToolHost';
import { applyTypedValue, markAsLast, type ValueEvent } from '../applyTypedValue';

interface EditDefinition<Input> {
  createCommand(input: Input): Command<unknown>;
  listValues?(input: Input): EditableValue<Input>[];
}

/** Commits the edits of a tool, and corrects the last one within its undo step. */
export class LastEdit<Input extends object> {
  private last?: { readonly input: Input; readonly commit: Commit };

  constructor(
    private readonly host: ToolHost,
    private readonly definition: EditDefinition<Input>,
  ) {}

  /** Returns undefined if there is no edit, or if it was undone or overwritten. */
  findInput(): Input | undefined {
    const { last, host } = this;
    return last && isCommitCurrent(host.editor.model, last.commit) ? last.input : undefined;
  }

  /** Returns false after a refusal. */
  commitInput(input: Input): boolean {
    return this.runCommand(input);
  }

  /** Returns false after a refusal. */
  replaceInput(input: Input): boolean {
    return this.runCommand(input, this.last?.commit);
  }

  listValues(): EditableValue<Input>[] {
    const input = this.findInput();
    return markAsLast((input && this.definition.listValues?.(input)) ?? []);
  }

  applyValue(event: ValueEvent): void {
    const input = applyTypedValue(this.host, this.listValues(), event);
    if (input) {
      this.replaceInput(input);
    }
  }

  private runCommand(input: Input, replacedCommit?: Commit): boolean {
    const commit = this.host.commitCommand(this.definition.createCommand(input), replacedCommit);
    this.last = commit ? { input, commit } : this.last;
    return commit !== undefined;
  }
}
