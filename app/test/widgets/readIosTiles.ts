import { runInNewContext } from 'node:vm'
import { WIDGET_NAME } from '../../src/widgets/widgetContent'
import { getStoredWidget } from '../support/fakes/expoWidgets'
import { bundleIosRuntime } from './bundleIosRuntime'
import type { ColorScheme, RenderedTile } from './renderedTile'

/** Evaluates the stored layout as the extension does: in an empty context, on its own runtime. */
export async function readIosTiles(
  colorScheme: ColorScheme = 'light',
  widgetRenderingMode = 'fullColor',
): Promise<RenderedTile[]> {
  const runtimeSource = await bundleIosRuntime()
  const { layout, props } = getStoredWidget(WIDGET_NAME)
  const rootNode = runInNewContext(
    `${runtimeSource}; globalThis.__expoWidgetLayout = (${layout}); __expoWidgetRender(...args)`,
    { args: [props, { widgetFamily: 'systemMedium', colorScheme, widgetRenderingMode }] },
  )

  return findNodes(rootNode, 'LinkView').map((link) => ({
    label: findNodes(link, 'TextView')[0].props.text,
    url: link.props.destination,
    backgroundColor: findModifier(link.props.children, 'background').style.color,
  }))
}

function findNodes(node: any, type: string): any[] {
  if (node.type === type) return [node]
  return [node.props.children ?? []].flat().flatMap((child) => findNodes(child, type))
}

function findModifier(node: any, type: string) {
  return node.props.modifiers.find((modifier: any) => modifier.$type === type)
}
