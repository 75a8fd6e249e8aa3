import type { RunningTool, ToolPresentation } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { listLastPlacementValues, placementMachine } from './placementMachine';
import type { PlacementContext, PlacementTool } from './placementMachine';
import { runMachine } from '../runMachine';

export function startPlacementTool(host: ToolHost, tool: PlacementTool): RunningTool {
  return runMachine(placementMachine, { host, tool }, snapshot =>
    presentPlacement(snapshot.context, snapshot.matches('previewing')),
  );
}

function presentPlacement(context: PlacementContext, hasContact: boolean): ToolPresentation {
  const { tool, preview, liftPoint } = context;
  const isRefused = preview !== undefined && liftPoint !== undefined;
  return {
    promptKey: tool.promptKey,
    overlay: preview?.drawPreview(),
    values: preview ? preview.listValues?.() : listLastPlacementValues(context),
    previewCommand: tool.hasSolids ? preview?.command : undefined,
    canCancel: hasContact || isRefused,
  };
}
