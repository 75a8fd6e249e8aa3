import { useEffect, useState } from 'react';
import {
  countExportedElements,
  type ExportedCount,
  type IfcExportScope,
} from '#features/ifc/domain';
import {
  getLatestPhaseId,
  isOptionInScope,
  listDesignOptions,
  listPhases,
} from '#features/model/domain';
import type { DesignOption, Id, ModelReader, Phase } from '#features/model/domain';
import { startJob } from '#shared/application/jobs';
import { groupBy } from '#shared/domain/collections';

export interface IfcScopeModel {
  /** Its `designOptionIds` has one option for each of `optionSets`, in their order. */
  readonly scope: IfcExportScope;
  readonly phases: readonly Phase[];
  readonly optionSets: readonly (readonly DesignOption[])[];
  /** Undefined until the elements are first counted. */
  readonly counts: readonly ExportedCount[] | undefined;
  readonly setPhase: (phaseId: Id | null) => void;
  readonly setOption: (setIndex: number, optionId: Id) => void;
}

/** Starts with the phase and the options of the open view. Counts only while `isActive`. */
export function useIfcScope(model: ModelReader, viewId: Id, isActive: boolean): IfcScopeModel {
  const optionSets = Array.from(groupBy(listDesignOptions(model), option => option.set).values());
  const [scope, setScope] = useState<IfcExportScope>(() => {
    const view = model.findRecord('views', viewId);
    return {
      phaseId: view?.phaseId ?? getLatestPhaseId(model),
      designOptionIds: optionSets
        .flat()
        .map(option => option.id)
        .filter(id => isOptionInScope(model, id, view ?? {})),
    };
  });
  const [counts, setCounts] = useState<readonly ExportedCount[]>();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const job = startJob(countExportedElements(model, scope));
    void job.outcome.then(outcome => !outcome.isCancelled && setCounts(outcome.value));
    return job.cancel;
  }, [model, scope, isActive]);

  return {
    scope,
    phases: listPhases(model),
    optionSets,
    counts,
    setPhase: phaseId => setScope({ ...scope, phaseId }),
    setOption: (setIndex, optionId) =>
      setScope({
        ...scope,
        designOptionIds: scope.designOptionIds.map((id, index) =>
          index === setIndex ? optionId : id,
        ),
      }),
  };
}
