import { Module } from '@nestjs/common';

import { PeopleService } from './people.service.ts';
import { TreeController } from './tree.controller.ts';
import { TreeService } from './tree.service.ts';

@Module({
  controllers: [TreeController],
  providers: [PeopleService, TreeService],
  exports: [TreeService],
})
export class TreeModule {}
