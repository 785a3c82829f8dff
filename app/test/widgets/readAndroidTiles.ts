import { androidWidgetModule } from '../support/fakes/androidWidgetModule'
import type { ColorScheme, RenderedTile } from './renderedTile'

/** Reads the view tree that the widget library last passed to its native module. */
export async function readAndroidTiles(
  colorScheme: ColorScheme = 'light',
): Promise<RenderedTile[]> {
  const [treesByScheme] = androidWidgetModule.drawWidgetById.mock.lastCall
  return treesByScheme[colorScheme].children
    .filter((node: any) => node.props.clickAction === 'OPEN_URI')
    .map((node: any) => ({
      label: node.children.find((child: any) => child.type === 'TextWidget').props.text,
      url: node.props.clickActionData.uri,
      backgroundColor: node.props.backgroundColor,
    }))
}
