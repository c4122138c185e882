section: MATH
forms:
  - id: math-m1-1
    route: none
    questionIds:
      - nlf-019
      - lat-007
      - ovd-031
      - nlf-001
      - le1-042
      - eqx-014
      - sys-003
      - lat-004
      - rat-020
      - le1-038
      - le1-047
      - sys-032
      - sys-050
      - nlf-010
      - eqx-033
      - lat-003
      - eqx-011
      - lat-017
      - le1-041
      - nlf-005
      - rat-017
      - sys-024
  - id: math-easy-1
    route: easy
    questionIds:
      - nlf-002
      - sys-025
      - rat-002
      - lat-014
      - eqx-026
      - le1-019
      - nlf-008
      - le1-037
      - lat-025
      - lat-008
      - eqx-019
      - rat-013
      - sys-043
      - sys-014
      - nlf-015
      - le1-028
      - nlf-022
      - ovd-033
      - lat-021
      - le1-015
      - rat-040
      - eqx-041
  - id: math-hard-1
    route: hard
    questionIds:
      - nlf-003
      - sys-009
      - sys-046
      - nlf-021
      - rat-010
      - lat-015
      - eqx-010
      - sys-026
      - rat-036
      - le1-010
      - sys-022
      - sys-029
      - eqx-036
      - lat-011
      - nlf-018
      - ovd-034
      - eqx-030
      - ovd-028
      - lat-022
      - le1-030
      - le1-034
      - nlf-011
