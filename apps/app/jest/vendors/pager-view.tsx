import { Children, Component } from 'react';
import { View } from 'react-native';

/** Turns pages at once, and hides the others from queries as the screen's edge would. */
export default class PagerView extends Component {
  state = { page: this.props.initialPage ?? 0 };

  setPage = (position) => {
    if (position === this.state.page) return;
    this.setState({ page: position });
    this.props.onPageSelected?.({ nativeEvent: { position } });
  };
  setPageWithoutAnimation = this.setPage;

  render() {
    return Children.map(this.props.children, (page, index) => (
      <View aria-hidden={index !== this.state.page}>{page}</View>
    ));
  }
}
