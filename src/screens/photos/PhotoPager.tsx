import {useRef, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {IconButton} from '../../components';
import {makeStyles} from '../../theme';
import type {Photo} from '../../types/entities';
import {PhotoPage} from './PhotoPage';

interface PhotoPagerProps extends PropsWithChildren {
  photos: Photo[];
  pageWidth: number;
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}

/** Pages by swiping, or with the buttons at the bottom. `children` go above the buttons. */
export function PhotoPager({
  photos,
  pageWidth,
  pageIndex,
  onPageChange,
  children,
}: PhotoPagerProps) {
  const {t} = useTranslation('photos');
  const styles = useStyles();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(pageIndex);
  const scrollToPage = (index: number) =>
    listRef.current?.scrollToIndex({index});

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        extraData={pageIndex}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({
          index,
          length: pageWidth,
          offset: pageWidth * index,
        })}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          onPageChange(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
        renderItem={({item, index}) => (
          <View aria-hidden={index !== pageIndex} style={{width: pageWidth}}>
            <PhotoPage photo={item} />
          </View>
        )}
      />
      {children}
      {photos.length > 1 && (
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-left"
            color="fixedWhite"
            label={t('viewer.previous')}
            isDisabled={pageIndex === 0}
            onPress={() => scrollToPage(pageIndex - 1)}
          />
          <IconButton
            icon="chevron-right"
            color="fixedWhite"
            label={t('viewer.next')}
            isDisabled={pageIndex === photos.length - 1}
            onPress={() => scrollToPage(pageIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.sm,
  },
}));
