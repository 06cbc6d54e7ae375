import { router } from 'expo-router';
import { create } from 'zustand';

interface OpenedDiagram {
  svg: string;
  title: string | null;
  documentName: string;
}

// An SVG is too large for a route parameter.
export const useOpenedDiagram = create<OpenedDiagram | null>(() => null);

export function openDiagram(diagram: OpenedDiagram): void {
  useOpenedDiagram.setState(diagram, true);
  router.navigate('/diagram');
}
