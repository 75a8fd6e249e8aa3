import { createRuleErrorFactory } from '#shared/domain/errors';

export const createMeshError = createRuleErrorFactory<'damagedMesh' | 'partOfReference'>('meshes');
