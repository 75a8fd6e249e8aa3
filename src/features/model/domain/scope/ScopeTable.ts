import type { AnyDerivation, Derivation, ModelReader, ObservableModel } from '../derivation';
import { getLatestPhaseId } from '../document';
import type { Scope } from './Scope';
import { ScopedModel } from './ScopedModel';
import { listChosenOptionIds } from './scopeQueries';

interface ScopeEntry {
  readonly model: ObservableModel;
  /** Maps each derivation to the variant that runs it on `model`, and is cached in its place. */
  readonly variants: WeakMap<AnyDerivation, AnyDerivation>;
}

/** Holds one reader for each distinct scope. The default scope is read through `root` itself. */
export class ScopeTable {
  private readonly entries = new Map<string, ScopeEntry>();

  constructor(private readonly root: ObservableModel) {}

  selectScope(scope: Scope): ObservableModel {
    const model = this.getSharedModel(scope);
    const { editedOptionId } = scope;
    return editedOptionId
      ? new ScopedModel(this.root, { ...model.scope, editedOptionId }, (derivation, key) =>
          model.derive(derivation, key),
        )
      : model;
  }

  /** Returns `derivation` and its variants for other scopes. */
  listVariants(derivation: AnyDerivation): AnyDerivation[] {
    const entries = Array.from(this.entries.values());
    return [derivation, ...entries.flatMap(({ variants }) => variants.get(derivation) ?? [])];
  }

  /** Scopes that contain the same elements share a reader, and so their cached values. */
  private getSharedModel(scope: Scope): ObservableModel {
    const { root } = this;
    const { stage } = scope;
    const latestPhaseId = root.derive(getLatestPhaseId, '');
    const phaseId = scope.phaseId ?? latestPhaseId;
    const designOptionIds = listChosenOptionIds(root, scope).filter(
      id => !root.getRecord('designOptions', id).primary,
    );
    if (phaseId === latestPhaseId && !stage && designOptionIds.length === 0) {
      return root;
    }
    const key = [phaseId, stage, ...designOptionIds.sort()].join();
    const entry = this.entries.get(key) ?? this.createEntry({ phaseId, stage, designOptionIds });
    this.entries.set(key, entry);
    return entry.model;
  }

  private createEntry(scope: Scope): ScopeEntry {
    const variants = new WeakMap<AnyDerivation, AnyDerivation>();
    const derive: ModelReader['derive'] = <Value>(derivation: Derivation<Value>, key: string) => {
      let variant = variants.get(derivation) as Derivation<Value> | undefined;
      if (!variant) {
        variant = (_root, variantKey, previousValue) =>
          derivation(model, variantKey, previousValue);
        variants.set(derivation, variant);
      }
      return this.root.derive(variant, key);
    };
    const model = new ScopedModel(this.root, scope, derive);
    return { model, variants };
  }
}
