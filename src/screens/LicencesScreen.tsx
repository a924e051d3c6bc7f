import React, { useState } from 'react';
import licences from '../assets/licences.json';
import AppText from '../components/AppText';
import Page from '../components/Page';
import Row from '../components/Row';
import TopBar from '../components/TopBar';
import { text } from '../config/text';

const LicencesScreen: React.FC = () => {
  const [openName, setOpenName] = useState<string>();
  return (
    <Page header={<TopBar title={text.about.licences} />}>
      {licences.map(({ name, terms }) => (
        <React.Fragment key={name}>
          <Row label={name} onPress={() => setOpenName(name === openName ? undefined : name)} />
          {name === openName && (
            <AppText variant="small" tone="inkSoft">
              {terms}
            </AppText>
          )}
        </React.Fragment>
      ))}
    </Page>
  );
};

export default LicencesScreen;
