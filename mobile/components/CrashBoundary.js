import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { Component } from 'react';

import { queryClient } from '../api/queryClient';
import { reportCrash } from '../utils/crashReports';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Around each screen, so that one that breaks leaves the tabs and the way back, and around the whole app. */
export class CrashBoundary extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    componentDidCatch(error) {
        reportCrash(error);
    }

    recover = () => {
        // Saved data may be what broke the screen. With no signal it is all there is, so it stays.
        if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
        this.setState({ crashed: false });
    };

    render() {
        if (!this.state.crashed) return this.props.children;
        return (
            <Screen title={t('appName')}>
                <EmptyState
                    icon="construct-outline"
                    tone="danger"
                    title={t('crash.title')}
                    hint={t('crash.hint')}
                    action={{ label: t('actions.retry'), onPress: this.recover }}
                />
            </Screen>
        );
    }
}

/** For a navigator's `screenLayout`. */
export const guardScreen = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;
