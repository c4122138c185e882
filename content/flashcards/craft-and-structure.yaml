domain: Craft and Structure
flashcards:
  - id: card-cas-001
    front: |-
      **undermine** (verb)
    back: |-
      To weaken, often little by little.
      Each missed deadline *undermined* the team’s trust in its captain.
  - id: card-cas-002
    front: |-
      **ambiguous** (adjective)
    back: |-
      Open to more than one meaning.
      The note was *ambiguous*: “See you at eight” could mean morning or night.
  - id: card-cas-003
    front: |-
      **advocate** (verb)
    back: |-
      To argue publicly in favor of something.
      Several pediatricians came to the meeting to *advocate* a later school start time.
  - id: card-cas-004
    front: |-
      **plausible** (adjective)
    back: |-
      Believable, though not proved.
      A power cut is a *plausible* reason for the blinking clock, but no one saw the lights go out.
  - id: card-cas-005
    front: |-
      **refute** (verb)
    back: |-
      To prove a claim wrong.
      One dated photograph *refuted* the story that the tower was built after the war.
  - id: card-cas-006
    front: |-
      **prevalent** (adjective)
    back: |-
      Common in a particular place or time.
      Steep roofs are *prevalent* in villages that get heavy snow.
  - id: card-cas-007
    front: |-
      **skeptical** (adjective)
    back: |-
      Doubtful until shown good evidence.
      *Skeptical* of the advertised battery life, Imani timed it herself.
  - id: card-cas-008
    front: |-
      Words in Context: what should you do before reading the choices?
    back: |-
      Find the clue in the text and fill the blank with a plain word of your own. Then pick the closest match. A prediction keeps you from choosing a word just because it sounds good.
  - id: card-cas-009
    front: |-
      **underscore** (verb)
    back: |-
      To emphasize or show the importance of.
      Two dry summers in a row *underscored* the town’s need for a second well.
  - id: card-cas-010
    front: |-
      **comprehensive** (adjective)
    back: |-
      Covering everything, or nearly everything.
      The guide is so *comprehensive* that it lists mosses found on only one hillside.
  - id: card-cas-011
    front: |-
      **concede** (verb)
    back: |-
      To admit, often unwillingly, that something is true.
      The architect *conceded* that her design was costly but insisted it would last longer.
  - id: card-cas-012
    front: |-
      **novel** (adjective)
    back: |-
      New and unlike what came before.
      The bakery found a *novel* use for stale bread: pressing it into edible plates.
  - id: card-cas-013
    front: |-
      **impede** (verb)
    back: |-
      To slow down or get in the way of.
      Thick mud *impeded* the wagons, turning a day’s journey into three.
  - id: card-cas-014
    front: |-
      **indifferent** (adjective)
    back: |-
      Not caring one way or the other.
      *Indifferent* to reviews, the sculptor read neither the praise nor the complaints.
  - id: card-cas-015
    front: |-
      **corroborate** (verb)
    back: |-
      To back up a claim with further evidence.
      The harbor’s records *corroborate* the sailor’s account of the storm.
  - id: card-cas-016
    front: |-
      Words in Context: what do *although*, *despite* and *far from* tell you about the blank?
    back: |-
      It probably opposes another idea in the sentence. Find that idea and reverse it.
      “Far from being *timid*, the new senator was outspoken.”
  - id: card-cas-017
    front: |-
      **mitigate** (verb)
    back: |-
      To make something bad less severe.
      Shade trees can’t prevent a heat wave, but they can *mitigate* its effects.
  - id: card-cas-018
    front: |-
      **conventional** (adjective)
    back: |-
      Following what is usual or generally accepted.
      Instead of a *conventional* canvas, he paints on flattened cereal boxes.
  - id: card-cas-019
    front: |-
      **discern** (verb)
    back: |-
      To notice or make out, usually with effort.
      Under a strong lamp, the archivist could *discern* an erased signature.
  - id: card-cas-020
    front: |-
      **qualify** (verb), as in “qualify a claim”
    back: |-
      To limit a statement or make it less absolute.
      The coach called it her best team, then *qualified* the remark by adding “on defense.”
  - id: card-cas-021
    front: |-
      **negligible** (adjective)
    back: |-
      Too small to matter.
      The sticker adds a *negligible* amount of weight to the bicycle.
  - id: card-cas-022
    front: |-
      **foster** (verb)
    back: |-
      To encourage something to develop.
      The shared garden *fostered* friendships among neighbors who had never spoken.
  - id: card-cas-023
    front: |-
      **meticulous** (adjective)
    back: |-
      Extremely careful about details.
      A *meticulous* model builder, Tomás counted the rivets on the real ship first.
  - id: card-cas-024
    front: |-
      How do you answer “As used in the text, what does the word most nearly mean?”
    back: |-
      Treat the word as a blank, predict from the context, and test each choice in the sentence. The most familiar meaning is often a trap.
      In “a *grave* mistake,” the word means serious.
  - id: card-cas-025
    front: |-
      **ambivalent** (adjective)
    back: |-
      Having mixed, conflicting feelings.
      Noor was *ambivalent* about moving: eager for the city, sorry to leave the sea.
  - id: card-cas-026
    front: |-
      **bolster** (verb)
    back: |-
      To support or strengthen.
      The students *bolstered* their case for a crosswalk with a month of traffic counts.
  - id: card-cas-027
    front: |-
      **empirical** (adjective)
    back: |-
      Based on observation or experiment rather than theory.
      The idea works on paper, but without measurements it has no *empirical* support.
  - id: card-cas-028
    front: |-
      **anomaly** (noun)
    back: |-
      Something that doesn’t fit the usual pattern.
      In a month of freezing days, one warm afternoon was an *anomaly*.
  - id: card-cas-029
    front: |-
      **pronounced** (adjective)
    back: |-
      Very noticeable.
      The floor’s tilt is so *pronounced* that a dropped marble races to the wall.
  - id: card-cas-030
    front: |-
      **exacerbate** (verb)
    back: |-
      To make a problem worse.
      Closing one lane for repairs *exacerbated* the already heavy traffic.
  - id: card-cas-031
    front: |-
      **pragmatic** (adjective)
    back: |-
      Concerned with what works in practice.
      Ever *pragmatic*, the director cut the rain scene rather than wait for clouds.
  - id: card-cas-032
    front: |-
      How do you find the function of an underlined sentence?
    back: |-
      Ask what the text would lose without it. Read the sentences on either side, then name its job with a verb: introduces, illustrates, challenges, explains. Reject choices that describe a neighboring sentence.
  - id: card-cas-033
    front: |-
      **speculate** (verb)
    back: |-
      To form a guess without firm evidence.
      With no written records, historians can only *speculate* about why the village emptied.
  - id: card-cas-034
    front: |-
      **inherent** (adjective)
    back: |-
      Existing as a basic, inseparable part of something.
      Good equipment reduces the risk *inherent* in climbing but can’t remove it.
  - id: card-cas-035
    front: |-
      **scrutinize** (verb)
    back: |-
      To examine very closely.
      The dealer *scrutinized* every stitch of the quilt before naming a price.
  - id: card-cas-036
    front: |-
      **check** (verb), as in “check the spread”
    back: |-
      To stop or hold back.
      A wide strip of bare earth *checked* the fire before it reached the orchard.
  - id: card-cas-037
    front: |-
      **obscure** (adjective)
    back: |-
      Little known, or hard to understand.
      The composer is so *obscure* that even music librarians rarely recognize her name.
  - id: card-cas-038
    front: |-
      **consensus** (noun)
    back: |-
      General agreement within a group.
      After hours of debate, the judges reached a *consensus* on the winner.
  - id: card-cas-039
    front: |-
      **evoke** (verb)
    back: |-
      To bring a feeling, memory or image to mind.
      The smell of chlorine *evokes* every summer of my childhood.
  - id: card-cas-040
    front: |-
      How does a text’s *purpose* differ from its *main idea*?
    back: |-
      The main idea is what the text says. The purpose is what the author is doing by saying it.
      Idea: bats protect crops.
      Purpose: to explain an overlooked benefit of bats.
  - id: card-cas-041
    front: |-
      **arbitrary** (adjective)
    back: |-
      Based on chance or whim rather than reason.
      The 12-page limit was *arbitrary*; the editor simply liked the number.
  - id: card-cas-042
    front: |-
      **substantiate** (verb)
    back: |-
      To support with proof.
      He claimed to have invented the device but had no sketches to *substantiate* the claim.
  - id: card-cas-043
    front: |-
      **innocuous** (adjective)
    back: |-
      Harmless; unlikely to offend.
      The fly’s wasplike stripes look threatening, but the insect is *innocuous*.
  - id: card-cas-044
    front: |-
      **compromise** (verb), as in “compromise the results”
    back: |-
      To weaken or put at risk.
      A single cracked beam can *compromise* the whole roof.
  - id: card-cas-045
    front: |-
      **disparity** (noun)
    back: |-
      A large difference or inequality.
      The *disparity* in funding was plain: one school had three labs, the other none.
  - id: card-cas-046
    front: |-
      **emulate** (verb)
    back: |-
      To imitate someone or something you admire.
      The young drummer tried to *emulate* her teacher’s light touch.
  - id: card-cas-047
    front: |-
      **tentative** (adjective)
    back: |-
      Not yet certain or final; hesitant.
      With only six samples tested, any conclusion must be *tentative*.
  - id: card-cas-048
    front: |-
      Cross-Text Connections: what should you settle before reading the choices?
    back: |-
      Each author’s claim in a few words, and how the two relate: agreeing, disagreeing or agreeing only in part. Wrong choices often swap the two views or exaggerate the disagreement.
  - id: card-cas-049
    front: |-
      **ubiquitous** (adjective)
    back: |-
      Found everywhere.
      Bicycles are *ubiquitous* on the island, leaning against every fence and doorway.
  - id: card-cas-050
    front: |-
      **reconcile** (verb), as in “reconcile two accounts”
    back: |-
      To show how things that seem to conflict can both be true.
      We *reconciled* the two arrival times by noticing that one clock ran fast.
  - id: card-cas-051
    front: |-
      **candid** (adjective)
    back: |-
      Honest and direct, even when the truth is awkward.
      In a *candid* interview, the chef admitted that she dislikes her most famous dish.
  - id: card-cas-052
    front: |-
      **yield** (verb), as in “yield results”
    back: |-
      To produce or provide.
      Three summers of digging *yielded* just one clay cup.
  - id: card-cas-053
    front: |-
      **discrepancy** (noun)
    back: |-
      A mismatch between things that should agree.
      The treasurer found a *discrepancy* between the receipts and the cash in the box.
  - id: card-cas-054
    front: |-
      **augment** (verb)
    back: |-
      To increase by adding something.
      The orchestra *augmented* its brass section with four student players.
  - id: card-cas-055
    front: |-
      **conspicuous** (adjective)
    back: |-
      Easy to notice; standing out.
      Her yellow raincoat was *conspicuous* in the crowd of gray suits.
  - id: card-cas-056
    front: |-
      What is a *concession* in an argument?
    back: |-
      A point the author grants to the other side before returning to the main claim.
      “*The tunnel will be expensive*, but it will pay for itself.”
      Don’t mistake it for the author’s main point.
  - id: card-cas-057
    front: |-
      **preclude** (verb)
    back: |-
      To make impossible; to rule out in advance.
      The cave’s narrow entrance *precludes* the use of large machines.
  - id: card-cas-058
    front: |-
      **nuanced** (adjective)
    back: |-
      Showing fine distinctions; not oversimplified.
      The *nuanced* biography presents the queen as neither a hero nor a villain.
  - id: card-cas-059
    front: |-
      **posit** (verb)
    back: |-
      To put forward as an idea or a starting assumption.
      To explain the foreign coins, the historian *posits* a forgotten trade route.
  - id: card-cas-060
    front: |-
      **reservation** (noun), as in “have reservations”
    back: |-
      A doubt that keeps you from fully approving.
      The engineer liked the design but had *reservations* about its weight.
  - id: card-cas-061
    front: |-
      **sporadic** (adjective)
    back: |-
      Happening now and then, with no regular pattern.
      His letters were *sporadic*: three in a week, then none until spring.
  - id: card-cas-062
    front: |-
      **curtail** (verb)
    back: |-
      To cut short or reduce.
      An approaching storm forced the divers to *curtail* their survey.
  - id: card-cas-063
    front: |-
      **analogous** (adjective)
    back: |-
      Similar in a way that allows a useful comparison.
      A city’s roads are *analogous* to the blood vessels in a body.
  - id: card-cas-064
    front: |-
      How do you test a choice that describes a text’s overall structure?
    back: |-
      Split it into steps and match each to part of the text, in order. In “It presents a theory, then challenges it,” you must find both the theory and the challenge. One false step eliminates the choice.
  - id: card-cas-065
    front: |-
      **tenuous** (adjective)
    back: |-
      Weak or flimsy, as a link or an argument can be.
      His connection to the poet is *tenuous*: their cousins once shared a landlord.
  - id: card-cas-066
    front: |-
      **disseminate** (verb)
    back: |-
      To spread information widely.
      Volunteers used radio and leaflets to *disseminate* the flood warning.
  - id: card-cas-067
    front: |-
      **impartial** (adjective)
    back: |-
      Fair; not favoring any side.
      To get an *impartial* referee, the two clubs hired someone from another county.
  - id: card-cas-068
    front: |-
      **appreciate** (verb), as in “appreciate the risk”
    back: |-
      To understand fully.
      Not until she tried the loom did she *appreciate* how difficult weaving is.
  - id: card-cas-069
    front: |-
      **precursor** (noun)
    back: |-
      Something that comes before and leads to a later thing.
      The weekly newsletter was the *precursor* of today’s national magazine.
  - id: card-cas-070
    front: |-
      **eclectic** (adjective)
    back: |-
      Drawn from many different sources or styles.
      His *eclectic* playlist jumps from opera to bluegrass to hip-hop.
  - id: card-cas-071
    front: |-
      **supplant** (verb)
    back: |-
      To push out and replace.
      Within a decade, tractors had *supplanted* horses on the valley’s farms.
  - id: card-cas-072
    front: |-
      What is *connotation*?
    back: |-
      The feeling a word carries beyond its literal meaning. *Thrifty* and *stingy* both describe someone who spends little, but one praises and the other criticizes. Use it to decide between close choices.
  - id: card-cas-073
    front: |-
      **salient** (adjective)
    back: |-
      Most noticeable or important.
      With a minute left to speak, she covered only the report’s *salient* points.
  - id: card-cas-074
    front: |-
      **temper** (verb)
    back: |-
      To soften or make less extreme.
      The judge *tempered* his criticism of the cake with praise for its icing.
  - id: card-cas-075
    front: |-
      **dearth** (noun)
    back: |-
      A shortage or lack.
      A *dearth* of tenors forced the choir to change its program.
  - id: card-cas-076
    front: |-
      **superfluous** (adjective)
    back: |-
      More than is needed; unnecessary.
      The diagram was so clear that the written instructions were *superfluous*.
  - id: card-cas-077
    front: |-
      **elicit** (verb)
    back: |-
      To draw out a response.
      Even his best joke failed to *elicit* a smile from the guard.
  - id: card-cas-078
    front: |-
      **idiosyncratic** (adjective)
    back: |-
      Peculiar to one individual.
      Her *idiosyncratic* filing system sorts letters by the color of their stamps.
  - id: card-cas-079
    front: |-
      **sound** (adjective), as in “sound reasoning”
    back: |-
      Solid, reliable and free of flaws.
      The reviewers hunted for errors but found the study’s methods *sound*.
  - id: card-cas-080
    front: |-
      What is a *counterexample*?
    back: |-
      A case that shows a general claim is false. A penguin is a counterexample to “All birds fly.” An author who offers one is challenging or limiting the claim.
  - id: card-cas-081
    front: |-
      **ephemeral** (adjective)
    back: |-
      Lasting only a short time.
      Sidewalk chalk art is *ephemeral*, gone with the first rain.
  - id: card-cas-082
    front: |-
      **eschew** (verb)
    back: |-
      To avoid on purpose.
      The carpenter *eschews* nails, relying on tightly fitted joints instead.
  - id: card-cas-083
    front: |-
      **contentious** (adjective)
    back: |-
      Likely to cause argument, or fond of arguing.
      The plan to rename the park proved so *contentious* that the meeting ran past midnight.
  - id: card-cas-084
    front: |-
      **inform** (verb), as in “inform her work”
    back: |-
      To shape or influence.
      His years as a nurse *inform* every chapter of his novel.
  - id: card-cas-085
    front: |-
      **paradox** (noun)
    back: |-
      Something that seems to contradict itself yet may be true.
      It is a *paradox* that having more options can make shoppers feel less free.
  - id: card-cas-086
    front: |-
      **circumvent** (verb)
    back: |-
      To find a way around a rule or an obstacle.
      The theater *circumvented* the ban on candles by using flickering bulbs.
  - id: card-cas-087
    front: |-
      **prolific** (adjective)
    back: |-
      Producing a great deal.
      The *prolific* songwriter finished ninety songs in a single year.
  - id: card-cas-088
    front: |-
      What is *hedging* in academic writing?
    back: |-
      Using words such as *may*, *suggests* and *in some cases* to limit a claim. A choice that describes the author’s view should match the author’s level of certainty, neither stronger nor weaker.
  - id: card-cas-089
    front: |-
      **belie** (verb)
    back: |-
      To give a false impression of, or to contradict.
      The pianist’s calm face *belied* her racing heart.
  - id: card-cas-090
    front: |-
      **ostensible** (adjective)
    back: |-
      Stated or apparent, but perhaps not real.
      The *ostensible* reason for his visit was to return a book; really, he wanted gossip.
  - id: card-cas-091
    front: |-
      **arrest** (verb), as in “arrest the decline”
    back: |-
      To stop a process.
      Freezing the soaked manuscripts *arrested* the growth of mold.
  - id: card-cas-092
    front: |-
      **esoteric** (adjective)
    back: |-
      Understood by only a few people with special knowledge.
      The two clockmakers fell into an *esoteric* debate that no other guest could follow.
  - id: card-cas-093
    front: |-
      **impetus** (noun)
    back: |-
      The push that gets something started.
      A flooded basement was the *impetus* for scanning the library’s old maps.
  - id: card-cas-094
    front: |-
      **repudiate** (verb)
    back: |-
      To reject firmly or disown.
      Late in life, the critic *repudiated* the theory that had made her famous.
  - id: card-cas-095
    front: |-
      **discriminating** (adjective), as in “a discriminating reader”
    back: |-
      Good at judging quality and noticing fine differences.
      A *discriminating* buyer, he can tell the finest tea from the merely good by smell.
  - id: card-cas-096
    front: |-
      What is an author’s *tone*?
    back: |-
      The author’s attitude toward the subject, revealed by word choice. Calling a plan “bold” signals approval; calling it “reckless” signals disapproval. Look for such judging words before you choose.
  - id: card-cas-097
    front: |-
      **equivocal** (adjective)
    back: |-
      Uncertain; not pointing clearly one way.
      The results were *equivocal*: two trials showed a benefit, and two showed none.
  - id: card-cas-098
    front: |-
      **engender** (verb)
    back: |-
      To give rise to a feeling or a situation.
      The mayor’s secrecy *engendered* suspicion even among her supporters.
  - id: card-cas-099
    front: |-
      **austere** (adjective)
    back: |-
      Severely plain, or stern.
      The *austere* room held a cot, a stool and nothing else.
  - id: card-cas-100
    front: |-
      **warrant** (verb)
    back: |-
      To justify or deserve.
      The crack is small, but it is deep enough to *warrant* an inspection.
  - id: card-cas-101
    front: |-
      **spurious** (adjective)
    back: |-
      False, despite seeming real or valid.
      The “medieval” letter proved *spurious* when tests revealed modern ink.
  - id: card-cas-102
    front: |-
      **reticent** (adjective)
    back: |-
      Unwilling to say much.
      Chatty about her paintings, she turned *reticent* when asked about her childhood.
  - id: card-cas-103
    front: |-
      **delineate** (verb)
    back: |-
      To describe or mark out precisely.
      The contract *delineates* which repairs fall to the owner and which to the tenant.
  - id: card-cas-104
    front: |-
      What is *irony*?
    back: |-
      A gap between what is said or expected and what is meant or happens. A speaker who mutters “Lovely weather” in a hailstorm is being ironic, so the literal reading is the wrong one.
  - id: card-cas-105
    front: |-
      **tractable** (adjective)
    back: |-
      Easy to manage or solve.
      Split into five small steps, the problem became *tractable*.
  - id: card-cas-106
    front: |-
      **obviate** (verb)
    back: |-
      To remove a need or a difficulty.
      The new footbridge *obviates* the need for a ferry.
  - id: card-cas-107
    front: |-
      **currency** (noun), as in “gain currency”
    back: |-
      Wide acceptance or use.
      The term began as skaters’ slang but soon gained *currency* among journalists.
  - id: card-cas-108
    front: |-
      **perfunctory** (adjective)
    back: |-
      Done quickly, without care or interest.
      The inspector gave our tickets a *perfunctory* glance and missed the wrong date.
  - id: card-cas-109
    front: |-
      **attenuate** (verb)
    back: |-
      To reduce in strength.
      Thick curtains *attenuate* the noise from the street.
  - id: card-cas-110
    front: |-
      **nascent** (adjective)
    back: |-
      Just beginning to develop.
      The town’s *nascent* film industry consists of two studios, both under a year old.
  - id: card-cas-111
    front: |-
      **orthodox** (adjective)
    back: |-
      In line with established beliefs or methods.
      Her grip is hardly *orthodox*, but coaches stopped correcting it once she began winning.
  - id: card-cas-112
    front: |-
      What is a *rhetorical question*?
    back: |-
      A question asked to make a point rather than to get an answer. “Who would choose a longer commute?” really claims that no one would. Read it as a statement.
  - id: card-cas-113
    front: |-
      **entertain** (verb), as in “entertain an idea”
    back: |-
      To be willing to consider.
      The detective refused to *entertain* the possibility that she had the wrong suspect.
  - id: card-cas-114
    front: |-
      **prosaic** (adjective)
    back: |-
      Ordinary and unexciting.
      The ghostly tapping had a *prosaic* cause: a loose pipe.
  - id: card-cas-115
    front: |-
      **proclivity** (noun)
    back: |-
      A natural tendency toward something.
      Given his *proclivity* for exaggeration, we assumed the fish was half that size.
  - id: card-cas-116
    front: |-
      **recalcitrant** (adjective)
    back: |-
      Stubbornly resisting control.
      Neither carrots nor coaxing could move the *recalcitrant* mule.
  - id: card-cas-117
    front: |-
      **ameliorate** (verb)
    back: |-
      To make a bad situation better.
      Adding night buses *ameliorated* the hardships of late-shift workers.
  - id: card-cas-118
    front: |-
      **disinterested** (adjective)
    back: |-
      Unbiased because you have nothing to gain; not the same as bored.
      For *disinterested* advice about a car, ask someone who isn’t selling one.
  - id: card-cas-119
    front: |-
      **prescient** (adjective)
    back: |-
      Seeming to know what will happen before it does.
      Her warning about the old dam looked *prescient* when it began leaking a year later.
  - id: card-cas-120
    front: |-
      Why does an author use an *analogy*?
    back: |-
      To explain something unfamiliar by comparing it with something familiar. “A cell membrane works like a ticket gate” clarifies how it lets only some things through. The gate isn’t the text’s topic.
